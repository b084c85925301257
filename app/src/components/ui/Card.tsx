import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`rounded-card bg-surface p-4 ${className}`} {...props} />;
}

export function Divider() {
  return <View className="h-px bg-border opacity-60" />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a ListCard, for virtualised lists, which render each row apart from its neighbours. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  return (
    <View className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
