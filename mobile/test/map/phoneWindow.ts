import { Dimensions } from 'react-native';

// Import this first: the clustering library reads the window's size once, as it loads.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
