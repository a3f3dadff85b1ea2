export { HardwareScannerHost } from './HardwareScannerHost';
export { useHardwareScanner } from './listeners';
export { ScanProofInput } from './ScanProofInput';
