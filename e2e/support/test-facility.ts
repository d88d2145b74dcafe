import type { Schemas } from "../../dev/api-types";
import { DEMO_FACILITY_NAME, type DemoUsername } from "../../dev/demo/accounts";
import type { FacilityConfiguration } from "../../dev/demo/configuration-types";
import { createDemoConfiguration } from "../../dev/demo/create-demo-configuration";
import {
  type FacilityDefinitions,
  findAnimal,
  findByName,
  findUser,
} from "../../dev/demo/facility-definitions";
import { loadDemoConfiguration, loadDemoHistory } from "../../dev/demo/load-demo-facility";
import { type ApiClient, signInToApi } from "./api-client";
import {
  type AnswerInput,
  type AssessmentInput,
  buildAnswer,
  buildAssessment,
  buildNote,
  buildReading,
  type NoteInput,
  type ReadingInput,
} from "./entry-builders";
import type { TestServer } from "./test-server";

const LOCAL_HOUR = 10;

/** A zone in which it is mid-morning now, so that no test runs across the facility's midnight. */
function getMidMorningTimezone(): string {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // In these names the sign is inverted: Etc/GMT+8 is eight hours behind UTC.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

/** The server's side of a test: what an administrator, or a colleague elsewhere, can do. */
export class TestFacility {
  constructor(
    private readonly server: TestServer,
    private readonly configuration: FacilityConfiguration,
    public definitions: FacilityDefinitions,
  ) {}

  /** Adds the demo's month of entries, with its open alerts and today's progress. Call it before `configure`. */
  loadHistory(): Promise<void> {
    return loadDemoHistory(this.server.backend, this.definitions, new Date());
  }

  /** Edits the configuration in place and imports it. Whatever `edit` removes is archived. */
  async configure(edit: (configuration: FacilityConfiguration) => void): Promise<void> {
    edit(this.configuration);
    this.definitions = await loadDemoConfiguration(this.server.backend, this.configuration, [
      "--archive-missing",
    ]);
  }

  /** Runs an admin command for this facility, such as `("deactivate-user", "keeper")`. */
  runAdminCommand(...commandArguments: string[]): Promise<string> {
    const facilityOption = ["--facility", DEMO_FACILITY_NAME];
    return this.server.backend.runAdminCommand([...commandArguments, ...facilityOption]);
  }

  /** Runs SQL with `$1` parameters. The database holds no other facility. */
  query<Row extends object = Record<string, unknown>>(
    sql: string,
    ...values: unknown[]
  ): Promise<Row[]> {
    return this.server.backend.query<Row>(sql, values);
  }

  getEnclosureId(name: string): string {
    return findByName(this.definitions.enclosures, name).id;
  }

  getParameterId(name: string): string {
    return findByName(this.definitions.parameters, name).id;
  }

  getProtocolId(name: string): string {
    return findByName(this.definitions.protocols, name).id;
  }

  getAnimalId(identifier: string): string {
    return findAnimal(this.definitions, identifier).id;
  }

  getUserId(username: DemoUsername): string {
    return findUser(this.definitions, username).id;
  }

  signInToApi(username: string): Promise<ApiClient> {
    return signInToApi(this.server.url, username);
  }

  /** Posts through the API as the entry's author, and throws if the server rejects it. */
  async postEntry<Entry extends Schemas["Entry"]>(entry: Entry): Promise<Entry> {
    const author = this.definitions.users.find(({ id }) => id === entry.userId);
    const api = await this.signInToApi(author?.username ?? entry.userId);
    const { data, error } = await api.POST("/entries/batch", { body: { entries: [entry] } });
    const problem = error ?? data.results[0]?.problem;
    if (problem) throw new Error(`Entry ${entry.id} was rejected: ${JSON.stringify(problem)}`);
    return entry;
  }

  postReading(input: ReadingInput): Promise<Schemas["WaterReading"]> {
    return this.postEntry(buildReading(this.definitions, input));
  }

  postAnswer(input: AnswerInput): Promise<Schemas["ChecklistEntry"]> {
    return this.postEntry(buildAnswer(this.definitions, input));
  }

  postAssessment(input: AssessmentInput): Promise<Schemas["WelfareAssessment"]> {
    return this.postEntry(buildAssessment(this.definitions, input));
  }

  postNote(input: NoteInput): Promise<Schemas["EnclosureNote"]> {
    return this.postEntry(buildNote(this.definitions, input));
  }
}

/** Empties the server's database, and loads the demo configuration under new ids. */
export async function createTestFacility(server: TestServer): Promise<TestFacility> {
  await server.backend.query("TRUNCATE facilities, rate_limits CASCADE");
  const configuration = createDemoConfiguration(getMidMorningTimezone());
  const definitions = await loadDemoConfiguration(server.backend, configuration);
  return new TestFacility(server, configuration, definitions);
}
