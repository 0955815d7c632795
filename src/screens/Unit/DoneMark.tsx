import { Icon } from '../../components/ui/Icon';

export function DoneMark({ isDone, size }: { isDone: boolean; size: number }) {
  return isDone ? (
    <Icon name="checkCircle" size={size} color="accent" weight="fill" />
  ) : (
    <Icon name="circle" size={size} />
  );
}
