import { createSnippet, createTombstone, editSnippet } from '../../core/sync/snippetEdits';
import { getRecordKey } from '../../core/sync/syncRecord';
import { pullRecords, pushRecords } from '../../dev/standIns/memoryBackend/records';
import { getDate, getLiveSnippets, wrapSnippet } from '../support/syncRecords';
import { mergeIntoStore } from './recordStore';

const CLOCK_SKEWS_IN_SECONDS = [0, 3600, -86_400];

/**
 * Three devices that follow the protocol documented on Backend, over a network that holds each
 * request and reply until a step delivers, repeats or drops it.
 */
export class Simulation {
  account = { version: 0, usage: { recordCount: 0, snippetCount: 0 }, rows: {}, certificate: null };
  devices = CLOCK_SKEWS_IN_SECONDS.map((skew, index) => ({
    skew,
    writerId: `device-${index}`,
    store: new Map(),
    unsentKeys: new Set(),
    cursor: 0,
  }));
  /** Each message in transit is the function that delivers it. */
  messages = [];
  stepCount = 0;
  /** Every text written that no learner has since replaced or deleted. Each text is unique. */
  expectedCodes = new Set();
  deletedIds = new Set();

  runStep({ type, deviceIndex, index, record }) {
    this.stepCount += 1;
    const device = this.devices[deviceIndex];
    const snippets = getLiveSnippets(device.store.values());
    const snippet = snippets[index % snippets.length];
    const messageIndex = index % this.messages.length;
    const actions = {
      study: () => this.saveRecord(device, record),
      edit: () => this.writeSnippet(device, snippet),
      delete: () => snippet && this.deleteSnippet(device, snippet),
      relaunch: () => (device.writerId = `launch-${this.stepCount}`),
      push: () => this.sendPush(device),
      pull: () => this.sendPull(device),
      sync: () => this.syncDevice(device),
      deliver: () => this.messages.splice(messageIndex, 1)[0]?.(),
      repeat: () => this.messages[messageIndex]?.(),
      drop: () => this.messages.splice(messageIndex, 1),
    };
    actions[type]();
  }

  saveRecord(device, record) {
    const { changed } = mergeIntoStore(device.store, [record]);
    changed.forEach(changedRecord => device.unsentKeys.add(getRecordKey(changedRecord)));
  }

  /** Edits `previous`, or creates a snippet if the device has none. */
  writeSnippet(device, previous) {
    const code = `text ${this.stepCount}`;
    const id = `00000000-0000-4000-8000-${String(this.stepCount).padStart(12, '0')}`;
    const context = { writerId: device.writerId, now: getDate(this.stepCount + device.skew) };
    const snippet = previous
      ? editSnippet(previous, { code }, context)
      : createSnippet({ id, title: 'Loop', code }, context);
    this.saveRecord(device, wrapSnippet(snippet));
    this.expectedCodes.delete(previous?.code);
    this.expectedCodes.add(code);
  }

  deleteSnippet(device, snippet) {
    this.saveRecord(
      device,
      wrapSnippet(createTombstone(snippet, getDate(this.stepCount + device.skew))),
    );
    this.expectedCodes.delete(snippet.code);
    this.deletedIds.add(snippet.id);
  }

  sendPush(device, network = this.messages) {
    const sent = [...device.unsentKeys].map(key => device.store.get(key));
    network.push(() => {
      const { refused } = pushRecords(this.account, sent);
      if (refused.length > 0) throw new Error(refused[0].message);
      network.push(() => {
        for (const record of sent) {
          const key = getRecordKey(record);
          if (device.store.get(key) === record) device.unsentKeys.delete(key);
        }
      });
    });
  }

  sendPull(device, network = this.messages) {
    const since = device.cursor;
    network.push(() => {
      const { records, cursor } = pullRecords(this.account, since);
      network.push(() => {
        mergeIntoStore(device.store, records).copyKeys.forEach(key => device.unsentKeys.add(key));
        device.cursor = cursor;
      });
    });
  }

  /** Pushes and pulls over a reliable connection. */
  syncDevice(device) {
    const network = [];
    this.sendPush(device, network);
    this.sendPull(device, network);
    deliverAll(network);
  }

  /** Delivers the late messages, then lets every device send its changes and receive the others'. */
  syncAllDevices() {
    deliverAll(this.messages);
    [...this.devices, ...this.devices].forEach(device => this.syncDevice(device));
  }
}

function deliverAll(network) {
  while (network.length > 0) network.shift()();
}
