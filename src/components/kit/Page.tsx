import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brightSkin, navySkin, type Skin } from '@/theme/skins';
import { SkinContext, useFrontSkin } from '../typography/skin';
import { column, PageBody, type BodyProps } from './PageBody';
import { PageHeader, type HeaderProps } from './PageHeader';

interface Props extends HeaderProps, BodyProps {
  /** The light look of screens held up on the pitch, which also use the whole width. */
  bright?: boolean;
  /** No header. */
  bare?: boolean;
  /** The content ends in a tab bar, which keeps clear of the home bar by itself. */
  tabbed?: boolean;
}

/** Lends the page's skin to the status bar and to dialogs while the page is in front. */
function WhileInFront({ skin }: { skin: Skin }): ReactElement | null {
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) useFrontSkin.setState({ skin });
  }, [inFront, skin]);
  return inFront ? <StatusBar style={skin === brightSkin ? 'dark' : 'light'} /> : null;
}

/** A screen: its skin, safe areas, status bar, header with Back, scrolling content and footer. */
export function Page({
  bright,
  bare,
  tabbed,
  children,
  footer,
  fixed,
  scrollerRef,
  onBack,
  ...header
}: Props): ReactElement {
  const navigation = useNavigation();
  const [pushed] = useState(() => navigation.canGoBack());
  const { top, left, right, bottom } = useSafeAreaInsets();
  const skin = bright ? brightSkin : navySkin;
  const safe = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: tabbed ? 0 : bottom,
  };
  return (
    <SkinContext value={skin}>
      <View style={[styles.filling, safe, { backgroundColor: skin.page }]}>
        <WhileInFront skin={skin} />
        <KeyboardAvoidingView behavior="padding" style={styles.filling}>
          {!bare && (
            <View style={!bright && column.centred}>
              <PageHeader {...header} onBack={onBack ?? (pushed ? navigation.goBack : undefined)} />
            </View>
          )}
          <PageBody footer={footer} fixed={fixed} scrollerRef={scrollerRef}>
            {children}
          </PageBody>
        </KeyboardAvoidingView>
      </View>
    </SkinContext>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
