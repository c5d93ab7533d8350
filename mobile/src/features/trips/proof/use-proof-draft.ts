export function useProofDraft(deliveryId: string): ProofDraft | null {
  const { keyValueStorage } = useDependencies();
  const key = `proof-draft/${useOwnerId()}/${deliveryId}`;
  const [draft, setDraft] = useState<ProofDraft | null>(null);

  useEffect(() => {
    void openDraft(createStoredValue(keyValueStorage, key, proofValuesSchema)).then(setDraft);
  }, [keyValueStorage, key]);

  return draft;
}

async function openDraft(stored: StoredValue<ProofValues>): Promise<ProofDraft> {
  let latestValues = await stored.read();
  // A signature changes the values on every frame, so only the latest ones are written.
  const writeLatestValues = coalesceCalls(() => stored.write(latestValues));

  return {
    initialValues: latestValues ?? EMPTY_VALUES,
    write(values) {
      latestValues = values;
      return writeLatestValues();
    },
  };
}
