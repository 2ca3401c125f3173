export type ImportKind = 'games' | 'players' | 'touchdowns';

type ImportFile = {
  label: string;
  /** What the import counts: a touchdowns file updates games. */
  itemName: string;
  summary: string;
  /** The header, then example rows. */
  rows: string[][];
  optionalColumns: string;
};

export const importFiles: Record<ImportKind, ImportFile> = {
  games: {
    label: 'Games',
    itemName: 'game',
    summary: 'One row for each game. Import the file again to update kickoffs or add scores.',
    rows: [
      ['Week', 'Kickoff', 'Away', 'Home'],
      ['1', '2027-09-03 7:00 PM', 'Wildcats', 'Tigers'],
      ['1', '2027-09-04 1:00 PM', 'Hornets', 'Owls'],
    ],
    optionalColumns:
      'Date and Time can be separate columns. You can also add Home spread, Away score, Home score and Status.',
  },
  players: {
    label: 'Players',
    itemName: 'player',
    summary: 'One row for each player that your group can call.',
    rows: [
      ['Team', 'Player', 'Position'],
      ['Tigers', 'Marcus Bell', 'RB'],
      ['Wildcats', 'Eli Navarro', 'WR'],
    ],
    optionalColumns: 'Position is optional. First name and Last name can be separate columns.',
  },
  touchdowns: {
    label: 'Touchdowns',
    itemName: 'game',
    summary: 'One row for each scorer. The file replaces the scorers of every game that it names.',
    rows: [
      ['Week', 'Team', 'Player'],
      ['1', 'Tigers', 'Marcus Bell'],
      ['1', 'Wildcats', 'Eli Navarro'],
    ],
    optionalColumns: 'For a game without touchdowns, add one row and leave Player empty.',
  },
};

export function isImportKind(value: unknown): value is ImportKind {
  return typeof value === 'string' && Object.keys(importFiles).includes(value);
}
