import { keepScreenAwake } from './keepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: (tag: string) => mockActiveTags.delete(tag),
}));

it("keeps one caller's lock when another caller releases its own", () => {
  const releaseFirstLock = keepScreenAwake();
  keepScreenAwake();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
