import { execFileSync } from 'node:child_process';

/**
 * Writes `root.pem`, and three server certificates with their keys: `trusted` is for localhost, `other-host` is
 * for another name, and `self-signed` is for localhost but not from that root.
 */
export function writeCertificates(directory: string) {
  const createCertificate = (name: string, flags: string) => {
    const commandLine = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2
      -keyout ${name}.key -out ${name}.pem -subj /CN=${name} ${flags}`;
    execFileSync('openssl', commandLine.trim().split(/\s+/), { cwd: directory, stdio: 'pipe' });
  };
  const issuerFlags = '-CA root.pem -CAkey root.key';
  createCertificate('root', '');
  createCertificate('trusted', `-addext subjectAltName=DNS:localhost ${issuerFlags}`);
  createCertificate('other-host', `-addext subjectAltName=DNS:other.test ${issuerFlags}`);
  createCertificate('self-signed', '-addext subjectAltName=DNS:localhost');
}
