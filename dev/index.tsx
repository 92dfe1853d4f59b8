import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { createPreviewServices } from './previewServices';
import { suppressClickAfterLongPress } from './touchInput';

suppressClickAfterLongPress();

const services = createPreviewServices(new URLSearchParams(window.location.search));

function Preview(): ReactNode {
  return (
    <View style={styles.page}>
      <View role="main" style={styles.phone}>
        <App services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#D9D4CC' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(Preview);
