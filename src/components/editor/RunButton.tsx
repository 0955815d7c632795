import { Button } from '../ui/Button';
import type { WorkbenchModel } from './useWorkbench';

interface RunButtonProps {
  workbench: WorkbenchModel;
  tone?: 'primary' | 'secondary';
  size?: 'small' | 'large';
}

/** Run, which becomes Stop while a slow script is running. */
export function RunButton({ workbench, tone = 'primary', size = 'small' }: RunButtonProps) {
  if (workbench.canStop) {
    return (
      <Button label="Stop" icon="stop" tone="danger" size={size} onPress={workbench.stopRun} />
    );
  }
  return <Button label="Run" icon="play" tone={tone} size={size} onPress={workbench.startRun} />;
}
