import QuickCrypto from "react-native-quick-crypto";
import type { CryptoPrimitives } from "~/services/crypto-primitives";
import { createOpenSslPrimitives } from "./openssl-primitives";

export const quickCryptoPrimitives: CryptoPrimitives = createOpenSslPrimitives(QuickCrypto);
