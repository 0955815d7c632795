import { Fragment } from 'react';
import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export function FlowDiagram({ diagram }: { diagram: DiagramOfType<'flow'> }) {
  const stepWidth = diagram.steps.some(step => step.branch) ? 'w-[60%]' : 'w-full';
  return (
    <View className="gap-1">
      {diagram.steps.map(({ label, code, branch }, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View className={`items-center ${stepWidth}`}>
              <Icon name="arrowDown" size={16} color="info" weight="bold" />
            </View>
          )}
          <View className="flex-row items-center gap-1">
            <View className={`rounded-md bg-info-tint px-2 py-2 ${stepWidth}`}>
              <Text variant="caption" font="semibold" className="text-center">
                {label}
              </Text>
              {code ? (
                <Text variant="codeSmall" color="info" className="text-center">
                  {code}
                </Text>
              ) : null}
            </View>
            {branch ? (
              <>
                <Icon name="arrowRight" size={16} color="warning" weight="bold" />
                <View className="flex-1 rounded-md bg-warning-tint p-2">
                  <Text variant="caption" color="warning" className="text-center">
                    {branch}
                  </Text>
                </View>
              </>
            ) : null}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
