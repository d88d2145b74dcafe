import {
  type DataType,
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Optional,
} from "sequelize";

/** A model whose rows have `Attributes`, of which `OptionalKey` may be omitted on insert. */
export type ModelOf<
  Attributes extends object,
  OptionalKey extends keyof Attributes = never,
> = ModelStatic<Model<Attributes, Optional<Attributes, OptionalKey>> & Attributes>;

// These are functions because Sequelize mutates the options object that it is given.
export function createIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function createRequiredColumn(
  type: DataType,
  defaultValue?: unknown,
): ModelAttributeColumnOptions {
  return { type, allowNull: false, defaultValue };
}
