import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { type Credit, CREDIT_SECTIONS } from './credits';

function CreditRow({ title, description, url }: Credit): ReactNode {
  const { linking } = useServices();
  const showError = useErrorSnackbar();
  if (url === undefined) return <ListRow title={title} subtitle={description} />;

  return (
    <ListRow
      title={title}
      subtitle={description}
      trailing={<Glyph name="open-in-new" size={20} color="primary" />}
      onPress={() => linking.openUrl(url).catch(showError)}
    />
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <Screen title="Credits">
      <ScrollContent>
        <Notice
          tone="low"
          sprite="logo"
          title="Why a rose?"
          message="Growers plant a rose at the end of each row as an early warning of mildew. RowRose does the same job with the weather. It does not replace a walk in the vines or the product label."
        />
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <Card key={title} title={title}>
            {credits.map((credit) => (
              <CreditRow key={credit.title} {...credit} />
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
