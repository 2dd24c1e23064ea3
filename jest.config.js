export default { projects: ['<rootDir>/{backend,dev,domain,mobile}/jest.config.js'] };
