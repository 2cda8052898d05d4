export { CardsSkeleton, RowsSkeleton, TilesSkeleton } from './shapes';
export { Skeleton, SkeletonBlock } from './Skeleton';
