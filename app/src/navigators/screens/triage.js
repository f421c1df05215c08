export default { screens: [], background: [] };
