import { getAbsoluteUrl, zLiveMessage, type LiveMessage } from "@sassafras/shared/api";
import { AppState } from "react-native";

import type { Unsubscribe } from "../adapters/types";
import { isOnline, useNetworkStore } from "../stores/networkStore";
import { startRetryLoop } from "./retryLoop";
import { parseJson } from "./storage";

const CONNECT_TIMEOUT_MS = 15_000;
/** The delay after a lost connection is 1 to 2 times this, which spreads the phones' return. */
const RECONNECT_DELAY_MS = 1000;

export interface LiveListener {
  /** The server replays nothing, so whatever changed while disconnected must be fetched. */
  onOpen: () => void;
  onMessage: (message: LiveMessage) => void;
}

interface Connection {
  /** Rejects when the socket fails or times out before it opens. Resolves when it is closed. */
  opening: Promise<void>;
  close: () => void;
}

function openConnection(listener: LiveListener, reconnect: () => void): Connection {
  const socket = new WebSocket(getAbsoluteUrl("/live").replace(/^http/, "ws"));
  let timer: ReturnType<typeof setTimeout>;
  let cancelOpening: () => void;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  const opening = new Promise<void>((resolve, reject) => {
    const failOpening = (): void => {
      closeSocket();
      reject(new Error("the /live socket did not open"));
    };
    cancelOpening = resolve;
    timer = setTimeout(failOpening, CONNECT_TIMEOUT_MS);
    socket.onclose = failOpening;
    socket.onopen = () => {
      clearTimeout(timer);
      socket.onclose = () => {
        timer = setTimeout(reconnect, RECONNECT_DELAY_MS * (1 + Math.random()));
      };
      resolve();
      listener.onOpen();
    };
  });
  socket.onmessage = ({ data }) => {
    const message = parseJson(String(data), zLiveMessage);
    if (message) listener.onMessage(message);
  };

  return {
    opening,
    close: () => {
      closeSocket();
      cancelOpening();
    },
  };
}

/** Keeps a socket to /live open while the app is online and in the foreground. */
export function startLiveSocket(listener: LiveListener): Unsubscribe {
  let connection: Connection | null = null;

  function closeConnection(): void {
    connection?.close();
    connection = null;
  }

  // A socket can outlive its network without closing. The loop opens a new one after each change.
  const unsubscribeFromNetwork = useNetworkStore.subscribe((state, previousState) => {
    if (state.connectionType !== previousState.connectionType) closeConnection();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") closeConnection();
  });
  const loop = startRetryLoop(async () => {
    closeConnection();
    if (!isOnline() || AppState.currentState === "background") return;
    connection = openConnection(listener, () => void loop.run());
    await connection.opening;
  });

  return () => {
    loop.stop();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    closeConnection();
  };
}
