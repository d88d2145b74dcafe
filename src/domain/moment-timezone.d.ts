/** The library without its data. */
declare module "moment-timezone/moment-timezone" {
  export { default } from "moment-timezone";
}
