import { View } from 'react-native';

import { CodeBoxes } from './CodeBoxes';

/** A read-only code. Screen readers spell it out: "Invite code K 7 P M 4 Q". */
export function CodeDisplay({ code, label }: { code: string; label: string }) {
  return (
    <View accessible role="img" aria-label={`${label} ${Array.from(code).join(' ')}`}>
      <CodeBoxes code={code} />
    </View>
  );
}
