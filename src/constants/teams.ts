export const NFL_TEAM_HINT = 'For an NFL team’s colors, type its full name, like Detroit Lions.';
