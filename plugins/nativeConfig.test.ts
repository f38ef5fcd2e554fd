import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);

test("Android's AsyncStorage limit is raised", () => {
  expect(config._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test.each(['CAMERA', 'RECORD_AUDIO', 'SCHEDULE_EXACT_ALARM'])('Android declares %s', (name) => {
  expect(config.android.permissions).toContain(`android.permission.${name}`);
});

// Without PhotoLibraryAdd, Save Image in the share sheet terminates the app.
test.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'iOS explains its use of the %s',
  (name) => {
    expect(config.ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Ditofeito /);
  },
);

test('iOS does not ask for background audio', () => {
  expect(config.ios.infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
});

test.each(['SEND', 'SEND_MULTIPLE'])('Android receives shares through %s', (action) => {
  const manifest = JSON.stringify(config._internal.modResults.android.manifest);

  expect(manifest).toContain(`"android.intent.action.${action}"`);
});

test('iOS has the app group that the share extension writes to', () => {
  expect(config.ios.infoPlist.ExpoShareIntoAppGroupId).toBe('group.app.ditofeito');
});
