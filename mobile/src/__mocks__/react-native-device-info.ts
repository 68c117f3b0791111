export default {
  getDeviceId: jest.fn(() => 'iPhone17,3'),
  getModel: () => 'iPhone 16',
  getVersion: () => '0.1.0',
  isTablet: jest.fn(() => false),
};
