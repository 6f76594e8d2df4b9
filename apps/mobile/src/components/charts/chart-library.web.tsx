import { type ComponentProps, lazy, type ReactNode, Suspense } from 'react';

// The chart library is large and Today draws no chart, so a browser downloads it separately.
const LazyBarChart = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).BarChart,
}));
const LazyPieChart = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).PieChart,
}));

export function BarChart(props: ComponentProps<typeof LazyBarChart>): ReactNode {
  return (
    <Suspense>
      <LazyBarChart {...props} />
    </Suspense>
  );
}

export function PieChart(props: ComponentProps<typeof LazyPieChart>): ReactNode {
  return (
    <Suspense>
      <LazyPieChart {...props} />
    </Suspense>
  );
}
