/** On a phone, FlatList keeps track of its rows' places itself. */
export const useRowLayout = () => ({});
