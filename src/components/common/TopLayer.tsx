export { Portal as TopLayer } from 'react-native-paper';
