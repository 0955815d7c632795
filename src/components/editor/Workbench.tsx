import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { PageView } from '../browser/PageView';
import { CodeEditor } from './CodeEditor';
import { InputView } from './InputView';
import { KeyBar } from './KeyBar';
import { OutputView } from './OutputView';
import { PaneTabs, type PaneTab } from './PaneTabs';
import { COLLAPSED_PANE_HEIGHT, ResizablePane } from './ResizablePane';
import { formatRunTime } from './runOutcome';
import type { WorkbenchModel } from './useWorkbench';
import { isWorkspaceEmpty, WorkspaceView } from './WorkspaceView';

/** The minimum height of the editor above the pane: a few lines of code. */
const RESERVED_HEIGHT = 100;
/** The same while typing with a hardware keyboard: two rows of keys and five lines. */
const RESERVED_EDITING_HEIGHT = 240;
/** Below this height there is no room for the pane while the learner types. */
const MIN_SPLIT_HEIGHT = 320;
/** With less editor height than this, the key bar shows only while `isEditing`. */
const MIN_HEIGHT_FOR_IDLE_KEY_BAR = 200;

interface WorkbenchProps {
  workbench: WorkbenchModel;
  /** The screen's own first tab, which `selectTab('custom')` selects. */
  customTab?: { label: string; status?: string; content: ReactNode };
}

/** The editor, its key bar and the output pane. It fills a parent that avoids the keyboard. */
export function Workbench({ workbench, customTab }: WorkbenchProps) {
  const { editor, pane, outcome, visit, workspace, isEditing } = workbench;
  const [height, setHeight] = useState(0);
  const isKeyboardOpen = useKeyboardInset() > 0;
  const isTypingInPane =
    isKeyboardOpen && !isEditing && (pane.tab === 'input' || pane.tab === 'page');
  const isPaneHidden = isEditing && (isKeyboardOpen || height < MIN_SPLIT_HEIGHT);
  const reservedHeight = isEditing ? RESERVED_EDITING_HEIGHT : RESERVED_HEIGHT;
  const paneHeight = isTypingInPane ? height : pane.getHeight(height);
  const editorHeight = height - Math.max(paneHeight, COLLAPSED_PANE_HEIGHT);
  const hasKeyBar = isEditing || editorHeight >= MIN_HEIGHT_FOR_IDLE_KEY_BAR;
  const runTime =
    outcome.status === 'finished' && !workbench.canStop ? formatRunTime(outcome.result) : undefined;

  const tabs: { id: PaneTab; label: string }[] = [
    { id: 'output', label: 'Output' },
    { id: 'input', label: 'Input' },
    { id: 'page', label: 'Page' },
  ];
  if (customTab) tabs.unshift({ id: 'custom', label: customTab.label });
  if (!isWorkspaceEmpty(workspace)) tabs.push({ id: 'files', label: 'Files' });

  return (
    <View
      className="flex-1 overflow-hidden border-t border-code-key bg-code-background"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <View className="flex-1">
        {workbench.isReady && <CodeEditor editor={editor} setupCode={workbench.setupCode} />}
      </View>
      {hasKeyBar && <KeyBar editor={editor} />}
      <ResizablePane
        height={paneHeight}
        maxHeight={Math.max(height - reservedHeight, COLLAPSED_PANE_HEIGHT)}
        isHidden={isPaneHidden}
        onResize={newHeight =>
          pane.setHeightFraction(newHeight > COLLAPSED_PANE_HEIGHT ? newHeight / height : 0)
        }
        onToggle={pane.toggleHeight}
        header={
          <PaneTabs
            tabs={tabs}
            selectedTab={pane.tab}
            status={pane.tab === 'custom' ? customTab?.status : runTime}
            onSelect={workbench.selectTab}
          />
        }
      >
        <View
          role="tabpanel"
          onTouchStart={() => editor.blur()}
          aria-label={tabs.find(({ id }) => id === pane.tab)?.label}
          className="flex-1"
        >
          {pane.tab === 'custom' && customTab?.content}
          {pane.tab === 'output' && <OutputView workbench={workbench} />}
          {pane.tab === 'input' && (
            <InputView stdin={workbench.stdin} onChange={workbench.setStdin} />
          )}
          {/* A visit stays mounted behind other tabs, so that a half-filled form is kept. */}
          {(pane.tab === 'page' || visit.code !== null) && (
            <View
              aria-hidden={pane.tab !== 'page'}
              className={`overflow-hidden ${pane.tab === 'page' ? 'flex-1' : 'h-0'}`}
            >
              <PageView
                visit={visit}
                onOpenPage={workbench.startRun}
                onGoToLine={workbench.goToLine}
                onRepair={workbench.repairCode}
              />
            </View>
          )}
          {pane.tab === 'files' && (
            <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4 pt-1">
              <WorkspaceView workspace={workspace} />
            </ScrollView>
          )}
        </View>
      </ResizablePane>
    </View>
  );
}
