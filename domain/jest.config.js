export default { displayName: 'domain', transform: { '\\.js$': '@swc/jest' } };
