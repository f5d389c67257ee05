import Card from './Card';
import Skeleton from './Skeleton';

/** The loading shape of a card with a title and `lineCount` lines of text. */
const SkeletonCard = ({ lineCount = 3, style }) => (
  <Card style={style}>
    <Skeleton width="55%" height={22} />
    {Array.from({ length: lineCount }, (_, index) => (
      <Skeleton key={index} width={index < lineCount - 1 ? '100%' : '70%'} />
    ))}
  </Card>
);

export default SkeletonCard;
