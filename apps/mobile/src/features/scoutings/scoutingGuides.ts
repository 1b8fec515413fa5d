import type { SpriteName } from '../../constants/art';
import type { DiseaseTarget } from '../../formatting/diseases';

interface ScoutingGuide {
  sprite: SpriteName;
  summary: string;
  sections: { heading: string; description: string }[];
}

export const SAMPLING_INSTRUCTIONS =
  'Check 100 leaves or bunches on at least 20 vines spread across the unit. The number with symptoms is the incidence.';

export const SCOUTING_GUIDES: Record<DiseaseTarget, ScoutingGuide> = {
  downy_mildew: {
    sprite: 'leafSymptoms',
    summary: 'Yellow, oily spots with white down underneath.',
    sections: [
      {
        heading: 'Where',
        description: 'Start with the lowest leaves and suckers, in hollows and rows that dry slowly.',
      },
      {
        heading: 'Leaves',
        description:
          'Round, translucent yellow spots on top. After a humid night, white down grows on the underside. Old spots turn brown.',
      },
      {
        heading: 'Bunches',
        description: 'Young clusters curl, whiten and dry out. Later, berries turn brown and leathery.',
      },
      {
        heading: 'Not sure?',
        description:
          'Keep the leaf overnight in a damp bag, somewhere warm and dark. White down confirms it.',
      },
    ],
  },
  powdery_mildew: {
    sprite: 'leafSporulating',
    summary: 'A grey-white dust that rubs off.',
    sections: [
      {
        heading: 'Where',
        description: 'Start inside dense, shaded canopies and where it appeared last year.',
      },
      {
        heading: 'Leaves',
        description:
          'Dusty patches on either side, easiest to see with the sun behind you. In spring, look for stunted shoots with curled leaves.',
      },
      {
        heading: 'Bunches',
        description: 'Berries look floury, then get a brown, net-like scar and may split.',
      },
    ],
  },
  botrytis: {
    sprite: 'vineRipening',
    summary: 'Soft brown berries with grey, furry mould.',
    sections: [
      { heading: 'Where', description: 'Open tight bunches, and those damaged by hail, birds or insects.' },
      {
        heading: 'Leaves',
        description: 'In a wet spring, large brown patches that spread in from the edge.',
      },
      {
        heading: 'Bunches',
        description:
          'From veraison, berries turn brown and their skin slips off. Grey mould follows in humid weather.',
      },
    ],
  },
  black_rot: {
    sprite: 'leafIncubating',
    summary: 'Tan spots with a dark rim and black dots.',
    sections: [
      {
        heading: 'Where',
        description: "Start near last year's shrivelled berries and beside abandoned vines.",
      },
      {
        heading: 'Leaves',
        description:
          'Small, round, tan spots with a dark edge. A ring of tiny black dots appears inside them.',
      },
      {
        heading: 'Bunches',
        description: 'A pale spot browns the whole berry within days. It then shrivels, hard and black.',
      },
    ],
  },
  other: {
    sprite: 'scouting',
    summary: 'Anything unusual on leaves, shoots or bunches.',
    sections: [
      {
        heading: 'Notes',
        description: 'Name what you suspect, and say whether it affects single vines, patches or whole rows.',
      },
      { heading: 'Photos', description: 'Take one of the whole vine and a close-up of each side of a leaf.' },
    ],
  },
};
