import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from '../filePicker';

function pickFileNamed(name) {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: { name }, canceled: false });
  return filePicker.pickFile();
}

test('the storage volume is not part of the name', async () => {
  expect(await pickFileNamed('primary:stays.csv')).toMatchObject({ name: 'stays.csv' });
});

test('a document id is not shown as a name', async () => {
  expect(await pickFileNamed('msf:1234')).toMatchObject({ name: 'Selected file' });
});

test('releasing deletes the file only on iOS, where it is a copy', () => {
  const file = new File(Paths.cache, 'stays.csv');
  file.create();

  filePicker.releaseFile(file);

  expect(file.exists).toBe(Platform.OS !== 'ios');
});
