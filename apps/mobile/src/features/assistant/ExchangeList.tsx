import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import { ExchangeRow } from './ExchangeRow';
import { type Exchange, getExchangeId } from './exchanges';
import { WHOLE_FARM_LABEL } from './UnitChip';
import type { Conversation } from './useConversation';

/** Follows a growing answer unless the user has scrolled up by more than this share of the list's height. */
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface ExchangeListProps {
  conversation: Conversation;
  units: readonly VineyardUnit[];
}

export function ExchangeList({ conversation, units }: ExchangeListProps): ReactNode {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const { formatDayTime } = useFormatters();
  const now = useNow();
  const { exchanges } = conversation;
  const lastExchangeId = exchanges.at(-1)?.question.clientMessageId;

  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, [lastExchangeId]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => listRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function formatCaption({ question, askedAtMs }: Exchange): string {
    const subject = question.unitId
      ? units.find((unit) => unit.id === question.unitId)?.name
      : WHOLE_FARM_LABEL;
    return joinDetails([subject, formatDayTime(askedAtMs, now)]);
  }

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={getExchangeId}
      renderItem={({ item }) => (
        <ExchangeRow exchange={item} caption={formatCaption(item)} conversation={conversation} />
      )}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      keyboardShouldPersistTaps="handled"
    />
  );
}
