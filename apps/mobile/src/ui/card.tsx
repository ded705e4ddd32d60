import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Divider() {
  return <View className="ml-4 h-px bg-border" />;
}

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`overflow-hidden rounded-card bg-surface ${className}`} {...props} />;
}

/** A card with a divider between its children. */
export function RowCard({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualized list, where no view can wrap the rows. */
export function CardSegment({ isFirst, isLast, children }: PropsWithChildren<CardPosition>) {
  return (
    <View className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
