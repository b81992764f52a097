import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DevButton } from './DevButton';
import { colors } from '../../src/theme/colors';

interface DevLayoutProps extends PropsWithChildren {
  menu: ReactNode;
}

const MIN_DESKTOP_WIDTH = 820;
const PHONE = { width: 390, height: 844, bezel: 8 };
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** A desktop window shows a phone with the menu beside it. A narrow one is the phone, with a handle for the menu. */
export function DevLayout({ menu, children }: DevLayoutProps): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const deviceInsets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.window, isDesktop && styles.desktop]}>
      <View testID="phone" style={isDesktop ? styles.framedPhone : styles.window}>
        <SafeAreaInsetsContext value={Platform.OS === 'web' ? NOTCHED_PHONE_INSETS : deviceInsets}>
          {children}
        </SafeAreaInsetsContext>
        {isDesktop && <View style={styles.island} />}
        {isDesktop && <View style={styles.homeIndicator} />}
      </View>
      {isDesktop || isMenuOpen ? (
        <ScrollView
          testID="dev-menu"
          style={isDesktop ? styles.sideMenu : styles.coveringMenu}
          contentContainerStyle={styles.menuContent}
        >
          {!isDesktop && <DevButton label="Close dev menu" onPress={() => setIsMenuOpen(false)} />}
          {menu}
        </ScrollView>
      ) : (
        <Pressable
          role="button"
          aria-label="Open dev menu"
          hitSlop={12}
          onPress={() => setIsMenuOpen(true)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 12,
    backgroundColor: colors.card,
  },
  framedPhone: {
    width: PHONE.width + 2 * PHONE.bezel,
    height: PHONE.height + 2 * PHONE.bezel,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 54,
    borderWidth: PHONE.bezel,
    borderColor: colors.black,
    backgroundColor: colors.screen,
  },
  island: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 112,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.black,
  },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.text,
  },
  sideMenu: { flexGrow: 0, width: 340, maxHeight: '100%' },
  coveringMenu: { position: 'absolute', inset: 0, paddingTop: NOTCHED_PHONE_INSETS.top, backgroundColor: colors.card },
  menuContent: { gap: 16, padding: 16 },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 8,
    height: 56,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.inputBorder,
  },
});
