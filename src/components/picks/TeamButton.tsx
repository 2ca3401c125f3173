import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SLANT_WIDTH, SlantedFill } from '@/components/ui/SlantedFill';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsNarrow } from '@/hooks/picks/useIsNarrow';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { Team } from '@/utils/picks/types';

/** From "Commanders" up, a name does not fit beside a score or a check mark at full size. */
const LONG_NAME_LENGTH = 10;
/** From "Mountaineers" up, a word does not fit beside a badge at any size. */
const LONG_WORD_LENGTH = 12;
const MAX_NAME_LINE_COUNT = 3;

type TeamButtonProps = {
  team: Team;
  /** `away` and `home` face each other across a game row. `compact` is a Confidence cell. */
  layout: 'away' | 'home' | 'compact';
  detail: string;
  score?: number | null;
  isPicked: boolean;
  isGreyedOut?: boolean;
  onPress: () => void;
};

export function TeamButton(props: TeamButtonProps) {
  const { team, layout, detail, score = null, isPicked, isGreyedOut = false, onPress } = props;
  const { colors } = useTheme();
  const teamColors = useTeamColors(team);
  const isNarrow = useIsNarrow();
  const isCompact = layout === 'compact';
  const words = team.nickname.split(' ');
  const hasBadge = !isNarrow && words.every((word) => word.length < LONG_WORD_LENGTH);
  const isCrowded =
    team.nickname.length >= LONG_NAME_LENGTH && (isPicked || score !== null || words.length > 1);
  // Beside a score, a check mark would say that the team won.
  const hasCheckMark = isPicked && score === null;
  const align = layout === 'home' ? 'right' : 'left';
  const unpickedColor = isGreyedOut ? colors.textSecondary : colors.text;
  const nameStyle = { color: isPicked ? teamColors.text : unpickedColor };
  const detailStyle = { color: isPicked ? teamColors.text : colors.textSecondary };
  const greyTeam = { ...team, primaryColor: colors.border, secondaryColor: colors.borderStrong };
  const labelParts = [team.name, detail, score !== null && `score ${score}`];

  return (
    <Touchable
      role="radio"
      aria-checked={isPicked}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.button,
        styles[layout],
        isCompact && isPicked && { backgroundColor: teamColors.fill },
      ]}
    >
      {isPicked && !isCompact && (
        <SlantedFill color={teamColors.fill} slantedEdge={layout === 'home' ? 'left' : 'right'} />
      )}
      {hasBadge && <TeamBadge team={isGreyedOut ? greyTeam : team} size={isCompact ? 30 : 34} />}
      <View style={styles.text}>
        <View style={isCompact && styles.nameRow}>
          <AppText
            variant={isCrowded ? 'captionStrong' : 'bodyStrong'}
            align={align}
            numberOfLines={Math.min(words.length, MAX_NAME_LINE_COUNT)}
            adjustsFontSizeToFit
            style={[styles.name, nameStyle]}
          >
            {team.nickname}
          </AppText>
          {hasCheckMark && isCompact && (
            <Icon name="checkmark-circle" size={14} style={nameStyle} />
          )}
        </View>
        {detail !== '' && (
          <AppText variant={isCompact ? 'footnote' : 'caption'} align={align} style={detailStyle}>
            {isCompact && score !== null ? `${score} · ${detail}` : detail}
          </AppText>
        )}
      </View>
      {score !== null && !isCompact && (
        <AppText variant="score" maxFontSizeMultiplier={1.2} style={nameStyle}>
          {score}
        </AppText>
      )}
      {hasCheckMark && !isCompact && <Icon name="checkmark-circle" size={20} style={nameStyle} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  away: { flexDirection: 'row', paddingLeft: spacing.sm, paddingRight: SLANT_WIDTH },
  home: { flexDirection: 'row-reverse', paddingLeft: SLANT_WIDTH, paddingRight: spacing.sm },
  compact: { flexDirection: 'row', paddingLeft: spacing.sm, paddingRight: 2 },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
