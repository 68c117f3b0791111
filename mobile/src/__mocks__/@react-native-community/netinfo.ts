export default { addEventListener: jest.fn().mockReturnValue(jest.fn()), configure: jest.fn() };
