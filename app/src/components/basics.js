/*
 * The components that are needed before sign-in. Code in a browser's first download imports them
 * from here, because index.js would bring every other component along.
 */
export { Banner } from "./Banner";
export { Button, IconButton } from "./Button";
export { Inline } from "./Layout";
export { Screen } from "./Screen";
export { EmptyState, QueryState } from "./States";
export { Text } from "./Text";
export { TextField } from "./TextField";
export { toast } from "./toast";
