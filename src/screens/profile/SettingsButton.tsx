import { useNavigation } from '@react-navigation/native';
import Settings from '@lucide/icons/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/kit/Glyph';
import { Tappable } from '@/components/kit/Tappable';
import { Portrait } from '@/components/people/Portrait';
import { useCoach } from '@/store/coach';
import { gaps, reach } from '@/theme/measures';

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  const photoUri = useCoach(({ coach }) => coach?.photoUri);
  return (
    <Tappable aria-label="Settings" onPress={() => navigation.navigate('Settings')} style={styles.button}>
      {photoUri ? <Portrait photoUri={photoUri} size={44} /> : <Glyph shape={Settings} size={26} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: reach.normal,
    height: reach.normal,
    marginRight: gaps.tight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
