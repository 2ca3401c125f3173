import { StatusLabel } from './StatusLabel';

export function LiveLabel() {
  return <StatusLabel icon="ellipse" iconSize={7} color="error" label="LIVE" />;
}
