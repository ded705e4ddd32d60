import { expect, test } from 'vitest';
import { buildWeatherSnapshot } from '../../../../test/builders/weather';
import { weatherSnapshotSchema } from './weather';

test('reads an icon code from a later server as unknown', () => {
  const snapshot = weatherSnapshotSchema.parse({ ...buildWeatherSnapshot(), iconCode: 'aurora' });

  expect(snapshot.iconCode).toBe('unknown');
});
