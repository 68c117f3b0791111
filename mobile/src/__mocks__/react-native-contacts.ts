export default { getAllWithoutPhotos: jest.fn(), getContactsByPhoneNumber: jest.fn() };
