/** Thrown by a cell parser. The reader adds the file, line, column and value. */
export class CellError extends Error {}
