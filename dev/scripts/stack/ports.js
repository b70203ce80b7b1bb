const {once} = require('events');
const net = require('net');

async function isPortOpen(port, host = '127.0.0.1') {
  const socket = net.connect({port, host, signal: AbortSignal.timeout(3000)});
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function findFreePorts(portCount) {
  const servers = Array.from({length: portCount}, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

module.exports = {findFreePorts, isPortOpen};
