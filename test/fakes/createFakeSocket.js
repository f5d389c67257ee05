import { EventEmitter } from 'node:events';

/** Stands in for a Socket.IO client. `emit(event, payload)` delivers a server event, "connect" included. */
export const createFakeSocket = () => {
  const socket = new EventEmitter();
  return Object.assign(socket.setMaxListeners(0), {
    connected: false,
    active: true,
    connect: () => {
      socket.connected = true;
    },
    disconnect: () => {
      socket.connected = false;
    },
  });
};
