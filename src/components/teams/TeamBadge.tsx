import { StyleSheet, Text, View } from 'react-native';

import { fonts, radii } from '@/constants/theme';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { TeamColorSource } from '@/utils/teamColors';

type TeamBadgeProps = {
  team: TeamColorSource & { abbreviation: string; name: string };
  size?: number;
};

export function TeamBadge({ team, size = 36 }: TeamBadgeProps) {
  const { fill, text, ring } = useTeamColors(team);
  const fontSize = size * (team.abbreviation.length > 3 ? 0.32 : 0.4);

  return (
    <View
      accessible
      role="img"
      aria-label={team.name}
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: fill, borderColor: ring },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.abbreviation, { fontSize, color: text }]}
      >
        {team.abbreviation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
  abbreviation: { fontFamily: fonts.display, includeFontPadding: false },
});
