import { useNavigation } from '@react-navigation/native';
import FileInput from '@lucide/icons/icons/file-input';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { pickAnyFile } from '@/device/filePicker';
import { warn } from '@/store/prompts';
import { useOnce } from '../common/useOnce';

export function OpenSharedButton({ label = 'Open a shared session' }: { label?: string }): ReactElement {
  const navigation = useNavigation();
  const open = useOnce(() =>
    pickAnyFile().then(
      (uri) => uri && navigation.navigate('SharedSession', { uri }),
      () => warn('That file could not be fetched. Save it to this device and try again.'),
    ),
  );
  return <ActionButton label={label} glyph={FileInput} onPress={() => open()} />;
}
