import { themes } from '@/constants/theme';
import { getContrastRatio } from '@/utils/color';
import { getTeamColors } from '@/utils/teamColors';

const CHANNEL_VALUES = ['00', '11', '2e', '55', '77', '99', 'bb', 'ee', 'ff'];
const SAMPLED_COLORS = CHANNEL_VALUES.flatMap((red) =>
  CHANNEL_VALUES.flatMap((green) => CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`)),
);

function createTeam(primaryColor) {
  return { primaryColor, secondaryColor: '#ffb612' };
}

describe.each([themes.light, themes.dark])('in the $scheme theme', (theme) => {
  const teamColors = SAMPLED_COLORS.map((color) => getTeamColors(createTeam(color), theme));

  it('keeps text at 4.5:1 on every sampled color', () => {
    expect(teamColors.filter(({ fill, text }) => getContrastRatio(fill, text) < 4.5)).toEqual([]);
  });

  it('keeps every sampled color distinct from the surface', () => {
    const { surface } = theme.colors;
    expect(teamColors.filter(({ fill }) => getContrastRatio(fill, surface) < 1.35)).toEqual([]);
  });

  it('leaves a color with sufficient contrast unchanged', () => {
    expect(getTeamColors(createTeam('#c8102e'), theme)).toEqual({
      fill: '#c8102e',
      text: '#ffffff',
      ring: '#ffb612',
    });
  });
});
