import { View } from 'react-native';
import { formatCount } from '../../../core/format';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import { course } from '../../services/course';
import { useLearnerStore } from '../../state/learnerStore';

function describeStatus(isIssued: boolean, remainingUnitCount: number): string {
  if (isIssued) return 'Yours to open, share and save';
  if (remainingUnitCount === 0) return 'You have earned it. Claim it now';
  if (remainingUnitCount === course.units.length) return 'Finish the course to earn it';
  return `Finish ${formatCount(remainingUnitCount, 'more unit')} to earn it`;
}

export function CertificateCard({ remainingUnitCount }: { remainingUnitCount: number }) {
  const navigation = useAppNavigation();
  const isIssued = useLearnerStore(state => state.certificate !== null);
  const isClaimable = !isIssued && remainingUnitCount === 0;
  const statusText = describeStatus(isIssued, remainingUnitCount);
  return (
    <Card
      label={`Certificate: ${statusText}`}
      border={isClaimable ? 'accent' : 'divider'}
      onPress={() => navigation.navigate('Certificate')}
      className="flex-row items-center gap-3 p-3.5"
    >
      <Icon name="certificate" size={28} color="violet" weight="fill" />
      <View className="flex-1">
        <Text font="bold">Certificate</Text>
        <Text variant="caption" color={isClaimable ? 'accent' : 'muted'}>
          {statusText}
        </Text>
      </View>
      <Icon name="caretRight" size={16} />
    </Card>
  );
}
