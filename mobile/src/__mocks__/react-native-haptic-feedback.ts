export default { trigger: jest.fn() };
