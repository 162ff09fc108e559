export interface Resource {
	isOpen(): boolean;
	close(): void;
}

/** Opens a resource on first use and again after it has closed. Concurrent callers share one attempt. */
export class LazyResource<Value extends Resource> {
	private value: Value | null = null;
	private pendingValue: Promise<Value> | null = null;

	constructor(private readonly openValue: () => Promise<Value>) {}

	async getValue(): Promise<Value> {
		if (this.value?.isOpen()) {
			return this.value;
		}
		this.pendingValue ??= this.replaceValue().finally(() => {
			this.pendingValue = null;
		});
		return this.pendingValue;
	}

	/** Closes the resource now, or as soon as it has opened. */
	close(): void {
		this.value?.close();
		if (this.pendingValue) {
			void Promise.allSettled([this.pendingValue.then((value) => value.close())]);
		}
	}

	private async replaceValue(): Promise<Value> {
		this.value?.close();
		this.value = await this.openValue();
		return this.value;
	}
}
