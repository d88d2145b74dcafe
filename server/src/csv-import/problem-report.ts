import type { ConfigurationIssue } from "../configuration/configuration-error.js";

const MAX_VALUE_LENGTH = 80;

export interface CellLocation {
  fileName: string;
  line: number;
  header: string;
  text: string;
}

interface Problem {
  fileName: string;
  line: number;
  description: string;
}

function describeLocation({ fileName, line, header, text }: CellLocation): string {
  const value = text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
  return `${fileName} line ${line}, column "${header}", value ${JSON.stringify(value)}`;
}

/** Collects problems, and maps positions in the configuration document back to cells. */
export class ProblemReport {
  private readonly problems: Problem[] = [];
  private readonly locationByPath = new Map<string, CellLocation>();
  private readonly unreadableCells = new Set<string>();

  get isEmpty(): boolean {
    return this.problems.length === 0;
  }

  setLocation(path: PropertyKey[], location: CellLocation): void {
    this.locationByPath.set(path.join("."), location);
  }

  addFileProblem(fileName: string, description: string): void {
    this.problems.push({ fileName, line: 0, description });
  }

  addCellProblem(location: CellLocation, message: string): void {
    this.unreadableCells.add(describeLocation(location));
    this.problems.push({ ...location, description: `${describeLocation(location)}: ${message}` });
  }

  /** An issue about a list's element, or about an absent column, goes to the nearest known cell. */
  addIssue({ path, message }: ConfigurationIssue): void {
    const location = path
      .map((_, index) => this.locationByPath.get(path.slice(0, path.length - index).join(".")))
      .find((candidate) => candidate !== undefined);
    if (!location) {
      const fileName = `${String(path[0])}.csv`;
      this.addFileProblem(fileName, `${fileName}: ${message}`);
    } else if (!this.unreadableCells.has(describeLocation(location))) {
      this.problems.push({ ...location, description: `${describeLocation(location)}: ${message}` });
    }
  }

  listDescriptions(): string[] {
    const sortedProblems = this.problems.toSorted(
      (a, b) => a.fileName.localeCompare(b.fileName) || a.line - b.line,
    );
    return [...new Set(sortedProblems.map((problem) => problem.description))];
  }
}
