import type { IconName } from '@/components/ui/Icon';

/** Every pool format, in the order that Create pool offers them. */
export const poolFormats = [
  'pickem',
  'confidence',
  'survivor',
  'box',
  'high5',
  'bestbet',
  'margin',
  'tdcalls',
] as const;

export type PoolFormat = (typeof poolFormats)[number];

type FormatAppearance = { label: string; tagline: string; color: string; icon: IconName };

export const formats: Record<PoolFormat, FormatAppearance> = {
  pickem: {
    label: "Pick'em",
    tagline: 'Pick the winner of every game',
    color: '#1457c5',
    icon: 'checkmark-done',
  },
  confidence: {
    label: 'Confidence',
    tagline: 'Rank your picks, earn the weight',
    color: '#6a35c2',
    icon: 'podium',
  },
  survivor: {
    label: 'Survivor',
    tagline: 'One team a week. Lose and you’re out',
    color: '#b83a12',
    icon: 'flame',
  },
  box: {
    label: 'Box',
    tagline: 'Claim squares on a 10\u00a0×\u00a010 grid',
    color: '#0f7048',
    icon: 'grid',
  },
  high5: {
    label: 'High 5',
    tagline: 'Five games against the spread',
    color: '#0b6e82',
    icon: 'hand-left',
  },
  bestbet: {
    label: 'Best Bet',
    tagline: 'One game against the spread',
    color: '#a3215f',
    icon: 'star',
  },
  margin: {
    label: 'Margin',
    tagline: 'Score your team’s winning margin',
    color: '#46566e',
    icon: 'resize',
  },
  tdcalls: {
    label: 'Touchdown Calls',
    tagline: 'Name who reaches the end zone',
    color: '#9a5b00',
    icon: 'american-football',
  },
};
