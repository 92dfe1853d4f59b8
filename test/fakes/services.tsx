import { TextInput } from 'react-native';
import type { DateWheelProps } from '../../src/services/device/AppServices';
import { createFakeCamera } from './camera';
import { createFakeFiles } from './files';
import { createFakeFoodLookup } from './foodLookup';
import type { TestConnection } from './sqlConnection';
import { generateTestId } from './store';

function FakeDateWheel({ date, label, onChange }: DateWheelProps) {
  return <TextInput aria-label={label} value={date} onChangeText={onChange} />;
}

/** The clock follows Jest's fake timers. */
export function createFakeServices(connection: TestConnection) {
  return {
    openConnection: async () => connection,
    clock: { getNow: () => new Date() },
    generateId: generateTestId,
    files: createFakeFiles(),
    foodLookup: createFakeFoodLookup(),
    camera: createFakeCamera(),
    playHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    DateWheel: FakeDateWheel,
  };
}
