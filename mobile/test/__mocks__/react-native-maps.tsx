// The library's JavaScript runs as it is. Only the native map beneath it is replaced, by a host
// component that collects the commands to its camera in `cameraMoves`.
const { UIManager } = require('react-native');

UIManager.hasViewManagerConfig = () => true;

jest.doMock('react-native-maps/src/createFabricMap', () => () => ({ ref, ...props }) => {
  const React = require('react');
  const [cameraMoves] = React.useState([]);
  React.useImperativeHandle(ref, () => ({
    animateCamera: (camera) => cameraMoves.push({ ...camera, isAnimated: true }),
    setCamera: (camera) => cameraMoves.push({ ...camera, isAnimated: false }),
  }));
  return React.createElement('NativeMap', { ...props, cameraMoves });
});

module.exports = jest.requireActual('react-native-maps');
