import { deflateSync } from "node:zlib";

import { PbfWriter } from "pbf";

import { getElement, type Point, REGION_BOUNDS, unprojectPoint } from "./geometry";

export type Tags = Record<string, string>;
/** Features that contain the same Point object share a node. An area's first ring is its exterior. */
export type OsmFeature =
  | { type: "node"; tags: Tags; point: Point }
  | { type: "line"; tags: Tags; points: Point[] }
  | { type: "area"; tags: Tags; rings: Point[][] };

type OsmNode = { id: number; tags: Tags; point: Point };
type OsmWay = { id: number; tags: Tags; nodeIds: number[] };
type OsmRelation = { id: number; tags: Tags; wayIds: number[] };
type GetStringId = (text: string) => number;
type GroupWriter<T> = (group: PbfWriter, elements: T[], getStringId: GetStringId) => void;

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;

/** Encodes features as an .osm.pbf file. Field numbers are those of osmformat.proto and fileformat.proto. */
export function encodeOsmFile(features: OsmFeature[]): Buffer {
  const { nodes, ways, relations } = createElements(features);
  return Buffer.concat([
    encodeBlob("OSMHeader", encodeMessage(writeHeader)),
    ...encodeDataBlobs(nodes, writeDenseNodes),
    ...encodeDataBlobs(ways, writeWays),
    ...encodeDataBlobs(relations, writeRelations),
  ]);
}

function createElements(features: OsmFeature[]): {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
} {
  const nodesByPoint = new Map<Point, OsmNode>();
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  const addNode = (point: Point): OsmNode => {
    const node = nodesByPoint.get(point) ?? { id: nodesByPoint.size + 1, tags: {}, point };
    nodesByPoint.set(point, node);
    return node;
  };
  const addWay = (points: Point[], tags: Tags): number =>
    ways.push({ id: ways.length + 1, tags, nodeIds: points.map((point) => addNode(point).id) });

  for (const feature of features) {
    if (feature.type === "node") {
      addNode(feature.point).tags = feature.tags;
    } else if (feature.type === "line") {
      addWay(feature.points, feature.tags);
    } else if (feature.rings.length === 1) {
      addWay(getElement(feature.rings, 0), feature.tags);
    } else {
      const wayIds = feature.rings.map((ring) => addWay(ring, {}));
      relations.push({
        id: relations.length + 1,
        tags: { type: "multipolygon", ...feature.tags },
        wayIds,
      });
    }
  }
  return { nodes: [...nodesByPoint.values()], ways, relations };
}

function writeHeader(header: PbfWriter): void {
  const { west, east, north, south } = REGION_BOUNDS;
  writeMessage(header, 1, (box) => {
    [west, east, north, south].forEach((degrees, index) =>
      box.writeSVarintField(index + 1, Math.round(degrees * 1e9)),
    );
  });
  header.writeStringField(4, "OsmSchema-V0.6");
  header.writeStringField(4, "DenseNodes");
}

function writeDenseNodes(group: PbfWriter, nodes: OsmNode[], getStringId: GetStringId): void {
  const positions = nodes.map((node) => unprojectPoint(node.point));
  const encodeAxis = (axis: 0 | 1): number[] =>
    encodeDeltas(positions.map((position) => Math.round(position[axis] * UNITS_PER_DEGREE)));
  writeMessage(group, 2, (dense) => {
    dense.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    dense.writePackedSVarint(8, encodeAxis(1));
    dense.writePackedSVarint(9, encodeAxis(0));
    dense.writePackedVarint(
      10,
      nodes.flatMap((node) => [...Object.entries(node.tags).flat().map(getStringId), 0]),
    );
  });
}

function writeWays(group: PbfWriter, ways: OsmWay[], getStringId: GetStringId): void {
  for (const way of ways) {
    writeMessage(group, 3, (message) => {
      writeIdAndTags(message, way, getStringId);
      message.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    });
  }
}

function writeRelations(
  group: PbfWriter,
  relations: OsmRelation[],
  getStringId: GetStringId,
): void {
  for (const relation of relations) {
    writeMessage(group, 4, (message) => {
      writeIdAndTags(message, relation, getStringId);
      message.writePackedVarint(
        8,
        relation.wayIds.map((_, index) => getStringId(index === 0 ? "outer" : "inner")),
      );
      message.writePackedSVarint(9, encodeDeltas(relation.wayIds));
      message.writePackedVarint(
        10,
        relation.wayIds.map(() => WAY_MEMBER_TYPE),
      );
    });
  }
}

function writeIdAndTags(
  message: PbfWriter,
  { id, tags }: OsmWay | OsmRelation,
  getStringId: GetStringId,
): void {
  message.writeVarintField(1, id);
  message.writePackedVarint(2, Object.keys(tags).map(getStringId));
  message.writePackedVarint(3, Object.values(tags).map(getStringId));
}

function encodeDataBlobs<T>(elements: T[], writeGroup: GroupWriter<T>): Buffer[] {
  const blobs: Buffer[] = [];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    const stringIds = new Map([["", 0]]);
    const getStringId: GetStringId = (text) => {
      const id = stringIds.get(text) ?? stringIds.size;
      stringIds.set(text, id);
      return id;
    };
    const group = encodeMessage((message) =>
      writeGroup(message, elements.slice(start, start + ELEMENTS_PER_BLOCK), getStringId),
    );
    const block = encodeMessage((message) => {
      writeMessage(message, 1, (table) =>
        stringIds.forEach((_, text) => table.writeStringField(1, text)),
      );
      message.writeBytesField(2, group);
    });
    blobs.push(encodeBlob("OSMData", block));
  }
  return blobs;
}

function encodeBlob(type: string, block: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, block.length);
    message.writeBytesField(3, deflateSync(block));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeMessage(writeFields: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  writeFields(message);
  return message.finish();
}

function writeMessage(
  parent: PbfWriter,
  field: number,
  writeFields: (message: PbfWriter) => void,
): void {
  parent.writeMessage(field, (_, message) => writeFields(message), undefined);
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) =>
    index === 0 ? value : value - getElement(values, index - 1),
  );
}
