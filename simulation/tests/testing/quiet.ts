// redux-persist prints every failed write, and these tests fail many on purpose.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
